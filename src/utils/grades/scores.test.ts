import { listScoreTrends, parseScore, summarizeScores } from "./scores";

const buildGrade = (overrides = {}) => ({
  academyId: "academy",
  subject: "math",
  score: 80,
  max: 100,
  ...overrides,
});

describe("parseScore", () => {
  it.each([
    ["0", 0],
    [" 87 ", 87],
    ["87.5", 87.5],
    ["87,5", 87.5],
    ["87.", 87],
    ["87 점", 87],
    ["８７", 87],
  ])("parses %j as %d", (text, expected) => {
    expect(parseScore(text)).toBe(expected);
  });

  it.each(["", "-5", "1e2", "18/20", "1,000", "A+"])("returns null for %j", (text) => {
    expect(parseScore(text)).toBeNull();
  });
});

describe("summarizeScores", () => {
  it("counts 0 and skips null", () => {
    expect(summarizeScores([0, null, 85])).toEqual({ average: 42.5, highest: 85, lowest: 0 });
  });
});

describe("listScoreTrends", () => {
  it("orders points oldest first, on a scale of 100", () => {
    const [trend] = listScoreTrends([buildGrade({ score: 18, max: 20 }), buildGrade()]);

    expect(trend.points.map(({ percent }) => percent)).toEqual([80, 90]);
  });

  it("separates the same subject at two academies", () => {
    expect(listScoreTrends([buildGrade(), buildGrade({ academyId: "other" })])).toHaveLength(2);
  });

  it("has no trend for comments without scores", () => {
    expect(listScoreTrends([buildGrade({ score: null })])).toEqual([]);
  });
});
