import { createProfileValues, findProfileChanges } from "./academyProfileForm";

const PROFILE = {
  introduction: null,
  phone: "025550101",
  capacity: 40,
  subjects: ["math", "science"],
  grades: [],
};

it.each([
  [{ introduction: " ", subjects: ["science", "math"] }, {}],
  [{ capacityText: "1,200명" }, { capacity: 1200 }],
  [
    { phone: "", capacityText: "" },
    { phone: null, capacity: null },
  ],
])("converts the input %j to the changes %j", (input, expectedChanges) => {
  const values = { ...createProfileValues(PROFILE), ...input };

  expect(findProfileChanges(PROFILE, values)).toStrictEqual(expectedChanges);
});
