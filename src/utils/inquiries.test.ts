import { buildInquiry } from "../../test/factories/inquiries";
import { applyInquiryEdits, createStageColumns } from "./inquiries";

const buildEdit = (inquiry, body, status = "pending") => ({
  input: { path: { inquiryId: inquiry.id }, body },
  status,
});
const buildPage = (items, remainingCounts = {}) => ({
  items,
  remainingCounts: { new: 0, contacted: 0, enrolled: 0, ...remainingCounts },
});
const getCounts = (columns) => columns.map((column) => column.totalCount);

describe("applyInquiryEdits", () => {
  it("applies the edits in order", () => {
    const inquiry = buildInquiry();
    const edits = [{ stage: "contacted" }, { note: "Friday" }, { stage: "enrolled" }].map((body) =>
      buildEdit(inquiry, body),
    );

    expect(applyInquiryEdits(inquiry, edits)).toMatchObject({ stage: "enrolled", note: "Friday" });
  });

  it.each([
    ["pending", true],
    ["applied", false],
  ])("sets hasPendingEdit for status %s to %s", (status, expected) => {
    const inquiry = buildInquiry();

    expect(applyInquiryEdits(inquiry, [buildEdit(inquiry, {}, status)]).hasPendingEdit).toBe(
      expected,
    );
  });
});

describe("createStageColumns", () => {
  it("counts a moved inquiry in its queued stage", () => {
    const inquiry = buildInquiry();
    const edits = [buildEdit(inquiry, { stage: "contacted" })];

    expect(getCounts(createStageColumns([buildPage([inquiry, buildInquiry()])], edits))).toEqual([
      1, 1, 0,
    ]);
  });

  it("removes an inquiry with a queued archive edit", () => {
    const inquiry = buildInquiry();
    const edits = [buildEdit(inquiry, { isArchived: true })];

    expect(getCounts(createStageColumns([buildPage([inquiry])], edits))).toEqual([0, 0, 0]);
  });

  it("adds the last page's remainingCounts to totalCount", () => {
    const pages = [
      buildPage([buildInquiry()], { new: 7 }),
      buildPage([buildInquiry()], { new: 6 }),
    ];

    expect(getCounts(createStageColumns(pages, []))).toEqual([8, 0, 0]);
  });

  it("keeps the later copy of an inquiry that is on two pages", () => {
    const inquiry = buildInquiry();
    const pages = [buildPage([inquiry]), buildPage([{ ...inquiry, stage: "enrolled" }])];

    expect(getCounts(createStageColumns(pages, []))).toEqual([0, 0, 1]);
  });

  it("sorts a stage from the newest inquiry", () => {
    const newer = buildInquiry({ createdAt: "2027-01-06T07:00:00.000Z" });

    const [column] = createStageColumns([buildPage([buildInquiry(), newer])], []);

    expect(column.inquiries[0].id).toBe(newer.id);
  });
});
