import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { renderScreen } from "../../../test/renderScreen";
import { refuseOperation, signInAs, testEnvironment } from "../../../test/testEnvironment";
import { InquiryFormScreen } from ".";

const MESSAGE = "Is there an evening class?";

async function submitForm(phone = "01000000101") {
  signInAs("parent");
  Object.assign(testEnvironment.api.account.profile, {
    phone,
    children: [{ id: "child", name: "Jiwoo", grade: "middle1" }],
  });
  await renderScreen(InquiryFormScreen, { academyId: "academy", academyName: "Step Math" });
  await screen.findByDisplayValue("Haneul");
  fireEvent.changeText(screen.getByLabelText("Message"), MESSAGE);
  fireEvent.press(screen.getByRole("button", { name: "Send inquiry" }));
}

describe("InquiryFormScreen", () => {
  it("sends the name, phone and child grade of the profile", async () => {
    await submitForm();

    await waitFor(() =>
      expect(testEnvironment.api.inquiries.sentInquiries).toEqual([
        { name: "Haneul", phone: "01000000101", childGrade: "middle1", message: MESSAGE },
      ]),
    );
  });

  it("does not send an incomplete phone number", async () => {
    await submitForm("010123");
    await screen.findByText(/check the phone number/i);

    expect(testEnvironment.api.inquiries.sentInquiries).toEqual([]);
  });

  it("keeps the message when the server rejects it", async () => {
    refuseOperation("sendInquiry", 422, "tooManyInquiries", "Try again tomorrow.");

    await submitForm();
    await screen.findByText("Try again tomorrow.");

    expect(screen.getByLabelText("Message")).toHaveDisplayValue(MESSAGE);
  });
});
