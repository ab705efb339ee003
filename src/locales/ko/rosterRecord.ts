export const rosterRecord = {
  namesake: { phone: "전화 끝 {{digits}}", number: "{{number}}번" },
};
