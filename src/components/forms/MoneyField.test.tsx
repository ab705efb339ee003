import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { useForm } from "react-hook-form";
import { renderScreen } from "../../../test/renderScreen";
import { Button } from "../ui/Button";
import { FormField } from "./FormField";
import { MoneyField } from "./MoneyField";
import { validateAmount } from "./validators";

function AmountForm({ onSubmit }) {
  const { control, handleSubmit } = useForm({ defaultValues: { amountKRW: null } });
  return (
    <>
      <FormField control={control} name="amountKRW" isRequired validate={validateAmount}>
        {(field) => <MoneyField label="Amount" {...field} />}
      </FormField>
      <Button label="Save" onPress={handleSubmit(({ amountKRW }) => onSubmit(amountKRW))} />
    </>
  );
}

async function submitAmount(text) {
  const onSubmit = jest.fn();
  await renderScreen(() => <AmountForm onSubmit={onSubmit} />);
  fireEvent.changeText(screen.getByLabelText("Amount"), text);
  fireEvent.press(screen.getByText("Save"));
  return onSubmit;
}

describe("MoneyField in a form", () => {
  it("submits the parsed amount", async () => {
    const onSubmit = await submitAmount("30만");

    await waitFor(() => expect(onSubmit).toHaveBeenCalledWith(300_000));
  });

  it.each([
    ["", "This is required."],
    ["abc", "Enter an amount such as 300,000."],
    ["100000000", "The maximum is ₩99,999,999."],
  ])("shows an error for %j", async (text, expectedError) => {
    await submitAmount(text);

    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  });
});
