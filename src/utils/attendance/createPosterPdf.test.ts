import { createPosterPdf } from "./createPosterPdf";

describe("createPosterPdf", () => {
  it("escapes the academy's name", async () => {
    const { html } = await createPosterPdf({
      academyName: "J&J <영어>",
      payload: "code",
      issuedAt: "2027-01-08T07:00:00Z",
    });

    expect(html).toContain("J&#38;J &#60;영어&#62;");
  });
});
