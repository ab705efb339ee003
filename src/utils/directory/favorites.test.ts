import { applyFavoriteEdits } from "./favorites";

const card = { id: "saved", name: "Saved academy" };

function createEdit(operationId, academyId) {
  return {
    operationId,
    input: { path: { academyId } },
    label: "Edited academy",
    status: "pending",
  };
}

it("sorts a pending favorite first, under the edit's label", () => {
  expect(applyFavoriteEdits([card], [createEdit("addFavorite", "new")])).toMatchObject([
    { id: "new", name: "Edited academy", card: null, hasPendingEdit: true },
    { id: "saved", hasPendingEdit: false },
  ]);
});

it("lists an academy once when the server already has it", () => {
  expect(applyFavoriteEdits([card], [createEdit("addFavorite", "saved")])).toMatchObject([
    { card },
  ]);
});

it("applies the last edit of an academy", () => {
  const edits = [createEdit("addFavorite", "saved"), createEdit("removeFavorite", "saved")];

  expect(applyFavoriteEdits([card], edits)).toEqual([]);
});
