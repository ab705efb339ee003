import { parseInviteLink } from "./inviteLinks";

it.each([
  "https://api.example.com/invite#ABCDE-12345",
  "https://api.example.com/invite?source=chat#ABCDE-12345",
  "hakwongil://invite#ABCDE-12345",
])("returns the code of %s", (url) => {
  expect(parseInviteLink(url)).toBe("ABCDE-12345");
});

it.each(["hakwongil://invite", "hakwongil://invite#ABC", "hakwongil://other#ABCDE-12345"])(
  "returns null for %s",
  (url) => {
    expect(parseInviteLink(url)).toBeNull();
  },
);
