import { mergeClassEdit, mergeEdit } from "./mergeEdits";

describe("mergeEdit", () => {
  const savedValues = { id: "instructor", name: "Jung", subject: "Geometry" };
  const values = { ...savedValues, name: "Jeong" };

  it("keeps another user's change of another field", () => {
    const merged = mergeEdit({ savedValues, values }, [{ ...savedValues, subject: "Algebra" }]);

    expect(merged).toEqual({ id: "instructor", name: "Jeong", subject: "Algebra" });
  });

  it("replaces another user's change of the same field", () => {
    const merged = mergeEdit({ savedValues, values }, [{ ...savedValues, name: "Chung" }]);

    expect(merged.name).toBe("Jeong");
  });

  it("returns the values of a record that the server does not have", () => {
    expect(mergeEdit({ savedValues, values }, [])).toEqual(values);
  });
});

describe("mergeClassEdit", () => {
  const createSlots = (weekday) => [{ weekday, start: "16:00", end: "18:00" }];
  const savedValues = { id: "class", name: "A", slots: createSlots(1), fromDate: null };
  const latestClass = { ...savedValues, slots: createSlots(2), fromDate: "2027-03-01" };

  it("keeps another user's timetable when the class is renamed", () => {
    const values = { ...savedValues, name: "B", slots: createSlots(1) };

    const merged = mergeClassEdit({ savedValues, values }, [latestClass]);

    expect(merged).toEqual({ ...latestClass, name: "B" });
  });

  it("does not apply another user's fromDate to changed slots", () => {
    const values = { ...savedValues, slots: createSlots(3) };

    expect(mergeClassEdit({ savedValues, values }, [latestClass])).toEqual(values);
  });
});
