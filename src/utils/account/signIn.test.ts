import { extractSignInCode } from "./signIn";

describe("extractSignInCode", () => {
  it.each(["481 203", "４８１２０３", "인증번호 481203, 10분 안에 입력해 주세요"])(
    "reads %j as 481203",
    (text) => {
      expect(extractSignInCode(text)).toBe("481203");
    },
  );
});
