import { buildAcademy, buildCourse } from "../../../test/factories/academies";
import { buildComparisonEntry } from "../../../test/factories/comparison";
import { resolveColumn } from "./columns";

/** The user chose `chosenCourse`, and the listing has since been fetched with `currentCourses`. */
function createSources(chosenCourse, currentCourses) {
  const academy = buildAcademy({ courses: currentCourses });
  return {
    entry: buildComparisonEntry(academy, { courseId: chosenCourse.id }),
    snapshot: {
      academyId: academy.id,
      academyName: academy.name,
      course: chosenCourse,
      savedAtMs: 1000,
    },
    listing: { academy, fetchedAtMs: 2000 },
  };
}

describe("resolveColumn", () => {
  it("uses the snapshot until the listing has loaded", () => {
    const course = buildCourse();

    expect(resolveColumn({ ...createSources(course, []), listing: undefined }).course).toEqual(
      course,
    );
  });

  it("reports a fee that changed after the course was chosen", () => {
    const previousCourse = buildCourse({ monthlyFeeKRW: 300_000 });
    const course = buildCourse({ id: previousCourse.id, monthlyFeeKRW: 340_000 });

    expect(resolveColumn(createSources(previousCourse, [course]))).toMatchObject({
      course,
      change: { previousCourse },
    });
  });

  it("follows a course whose id changed, and reports no change", () => {
    const course = buildCourse({ name: "고등 수학" });
    const sources = createSources(buildCourse({ name: "고등 수학" }), [buildCourse(), course]);

    expect(resolveColumn(sources)).toMatchObject({ course, change: null });
  });

  it("replaces a withdrawn course with the representative one, and reports it", () => {
    const previousCourse = buildCourse({ name: "폐강된 반" });
    const course = buildCourse();

    expect(resolveColumn(createSources(previousCourse, [course]))).toMatchObject({
      course,
      change: { previousCourse },
    });
  });

  it("prefers the snapshot to a listing that was cached before it", () => {
    const course = buildCourse({ monthlyFeeKRW: 340_000 });
    const sources = createSources(course, [buildCourse({ id: course.id, monthlyFeeKRW: 300_000 })]);
    sources.listing.fetchedAtMs = sources.snapshot.savedAtMs - 1;

    expect(resolveColumn(sources)).toMatchObject({ course, change: null });
  });

  it("ignores the snapshot after another phone chose a different course", () => {
    const [firstCourse, course] = [buildCourse(), buildCourse({ name: "고등 수학" })];
    const sources = createSources(firstCourse, [firstCourse, course]);
    sources.entry.courseId = course.id;

    expect(resolveColumn(sources)).toMatchObject({ course, change: null });
  });

  it("keeps a column for a deleted listing, so that the user can remove it", () => {
    const column = resolveColumn({ entry: buildComparisonEntry(buildAcademy()), isDeleted: true });

    expect(column).toMatchObject({ academyName: "Removed listing", isClosed: true });
  });
});
