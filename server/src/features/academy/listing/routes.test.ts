import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { createCourseEdit } from "../../../../test/courseEdits.ts";
import { searchAcademyNames } from "../../../../test/directory.ts";
import { createListingOwner } from "../../../../test/listingOwner.ts";
import { setUpTestApi } from "../../../../test/testApi.ts";

const api = setUpTestApi();

const MONDAY_SLOT = { weekday: 1, start: "16:00", end: "18:00" };
const FRIDAY_SLOT = { weekday: 5, start: "17:00", end: "19:00" };

describe("updateAcademy", () => {
  it("shows the changes in the public detail", async () => {
    const owner = await createListingOwner(api, { capacity: 40 });
    const changes = { introduction: "소수 정예 수업", phone: "025550101", capacity: null };

    await owner.saveProfile(changes).expect(204);

    expect(await owner.getDetail()).toMatchObject({ ...changes, name: "바른수학학원" });
  });

  it("records only the fields whose value changed", async () => {
    const owner = await createListingOwner(api, { subjects: ["math", "science"] });

    await owner.saveProfile({ name: "바른수학학원", subjects: ["science", "math"], capacity: 30 });

    const { rows } = await api.db.query("SELECT owner_edited_fields FROM academies");
    expect(rows).toEqual([{ owner_edited_fields: ["capacity"] }]);
  });
});

describe("saveCourses", () => {
  it("keeps every id and the order when one of 120 courses changes", async () => {
    const courses = Array.from({ length: 120 }, (_, index) => ({ name: `수학 ${index}` }));
    const owner = await createListingOwner(api, { courses });
    const storedCourses = (await owner.getDetail()).courses;
    const renamedCourse = { ...storedCourses[57], name: "심화 수학" };

    await owner.saveCourses([renamedCourse]).expect(204);

    expect((await owner.getDetail()).courses).toEqual(storedCourses.with(57, renamedCourse));
  });

  it("adds and deletes courses in one save, with the owner as their source", async () => {
    const owner = await createListingOwner(api, { courses: [{ name: "초등" }, { name: "중등" }] });
    const [firstCourse] = (await owner.getDetail()).courses;

    await owner.saveCourses([createCourseEdit({ name: "고등" })], [firstCourse.id]);

    expect(await owner.getDetail()).toMatchObject({
      courses: [{ name: "중등" }, { name: "고등" }],
      courseSource: "owner",
      courseSourceDate: "2027-01-08",
    });
  });

  it("makes the academy searchable by a new course's subject and price", async () => {
    const owner = await createListingOwner(api);

    await owner.saveCourses([createCourseEdit({ subjects: ["science"], monthlyFeeKRW: 450_000 })]);

    expect(await searchAcademyNames(api, { subject: "science", min: 400_000 })).toEqual([
      "바른수학학원",
    ]);
  });

  it.each(["초등 수학 정규반 (보강 포함)", "특강 없는 정규반"])(
    "publishes the price of %s when the owner marks it regular",
    async (name) => {
      const owner = await createListingOwner(api);

      await owner
        .saveCourses([
          createCourseEdit({ name, monthlyFeeKRW: 210_000, extras: [], isRegular: true }),
        ])
        .expect(204);

      expect((await owner.getDetail()).price.course.monthlyTotalKRW).toBe(210_000);
    },
  );

  it("neither changes nor deletes another academy's course", async () => {
    const owner = await createListingOwner(api);
    const otherOwner = await createListingOwner(api, { courses: [{}] });
    const [course] = (await otherOwner.getDetail()).courses;

    await owner.saveCourses([{ ...course, monthlyFeeKRW: 990_000 }]).expect(404);
    await owner.saveCourses([], [course.id]);

    expect((await otherOwner.getDetail()).courses).toEqual([course]);
  });

  it("rejects a repeated id", async () => {
    const owner = await createListingOwner(api);
    const course = createCourseEdit();

    const response = await owner.saveCourses([course, course]);

    expect(response.body.code).toBe("invalidInput");
  });
});

describe("instructors", () => {
  it("keeps an edited instructor's position", async () => {
    const owner = await createListingOwner(api);
    const firstId = randomUUID();
    await owner.putRecord("instructors", firstId, { name: "김서연", subject: "수학" });
    await owner.putRecord("instructors", randomUUID(), { name: "이도현", subject: "과학" });

    await owner.putRecord("instructors", firstId, { name: "김서연", subject: "고등 수학" });

    const { instructors } = await owner.getDetail();
    expect(instructors).toMatchObject([{ subject: "고등 수학" }, { subject: "과학" }]);
  });
});

describe("classes", () => {
  it("keeps the class id and an unchanged slot's id across a rename", async () => {
    const owner = await createListingOwner(api);
    const classId = randomUUID();
    await owner.putRecord("classes", classId, { name: "A반", slots: [MONDAY_SLOT] });
    const [mondaySlot] = (await owner.getDetail()).timetable;

    await owner.putRecord("classes", classId, { name: "B반", slots: [MONDAY_SLOT, FRIDAY_SLOT] });

    expect((await owner.getDetail()).timetable).toMatchObject([
      { id: mondaySlot.id, classId, className: "B반" },
      { ...FRIDAY_SLOT, classId },
    ]);
  });

  it("removes the slots that a save omits", async () => {
    const owner = await createListingOwner(api);
    const id = randomUUID();
    await owner.putRecord("classes", id, { name: "A반", slots: [MONDAY_SLOT, FRIDAY_SLOT] });

    await owner.putRecord("classes", id, { name: "A반", slots: [FRIDAY_SLOT] });

    expect((await owner.getListing()).classes).toMatchObject([
      { id, name: "A반", slots: [FRIDAY_SLOT] },
    ]);
  });

  it("rejects a second class of the same name", async () => {
    const owner = await createListingOwner(api);
    await owner.putRecord("classes", randomUUID(), { name: "A반", slots: [MONDAY_SLOT] });

    const response = await owner.putRecord("classes", randomUUID(), {
      name: "A반",
      slots: [FRIDAY_SLOT],
    });

    expect(response.body.code).toBe("duplicateClassName");
  });

  it.each([
    ["ends before it starts", [{ ...MONDAY_SLOT, end: "15:00" }]],
    [
      "overlaps another of the class",
      [MONDAY_SLOT, { ...MONDAY_SLOT, start: "17:55", end: "19:00" }],
    ],
  ])("rejects a slot that %s", async (_name, slots) => {
    const owner = await createListingOwner(api);

    const response = await owner.putRecord("classes", randomUUID(), { name: "A반", slots });

    expect(response.body.code).toBe("invalidInput");
  });
});

describe.each([
  ["instructors", { name: "김서연", subject: "수학" }],
  ["classes", { name: "A반", slots: [MONDAY_SLOT] }],
])("a record of %s", (collection, record) => {
  it("is deleted by its owner", async () => {
    const owner = await createListingOwner(api);
    const id = randomUUID();
    await owner.putRecord(collection, id, record).expect(204);

    await owner.deleteRecord(collection, id).expect(204);

    expect((await owner.getListing())[collection]).toEqual([]);
  });

  it("is neither changed nor deleted through another academy", async () => {
    const [owner, otherOwner] = [await createListingOwner(api), await createListingOwner(api)];
    const id = randomUUID();
    await owner.putRecord(collection, id, record);

    await otherOwner.putRecord(collection, id, { ...record, name: "변경" }).expect(404);
    await otherOwner.deleteRecord(collection, id);

    expect((await owner.getListing())[collection]).toMatchObject([{ id, ...record }]);
  });
});
