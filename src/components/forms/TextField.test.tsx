import { fireEvent, screen } from "@testing-library/react-native";
import { useForm } from "react-hook-form";
import { Platform } from "react-native";
import { renderScreen } from "../../../test/renderScreen";
import { FormField } from "./FormField";
import { MoneyField } from "./MoneyField";
import { TextField } from "./TextField";

function renderField(Input, initialValue, maxLength) {
  return renderScreen(function Form() {
    const { control } = useForm({ defaultValues: { field: initialValue } });
    return (
      <FormField control={control} name="field">
        {(field) => <Input label="Field" maxLength={maxLength} {...field} />}
      </FormField>
    );
  });
}

const getInput = () => screen.getByLabelText("Field");

/** Returns the input's value after each keystroke. A value that differs ends the composition. */
function composeText(steps) {
  return steps.map((text) => {
    const { value, maxLength } = getInput().props;
    // iOS counts a jamo as an added character before it joins the syllable (textInputShouldChangeText).
    const checkedLength = Platform.OS === "ios" ? value.length + 1 : text.length;
    if (checkedLength <= maxLength) fireEvent.changeText(getInput(), text);
    return getInput().props.value;
  });
}

describe("Korean composition", () => {
  it("keeps each step in a TextField", async () => {
    const steps = ["ㄱ", "기", "김", "김ㅁ", "김미", "김민"];
    await renderField(TextField, "", 20);

    expect(composeText(steps)).toEqual(steps);
  });

  it("keeps each step in a MoneyField", async () => {
    const steps = ["3", "30", "30ㅁ", "30마", "30만"];
    await renderField(MoneyField, null, 20);

    expect(composeText(steps)).toEqual(steps);
  });

  it("completes the last syllable at maxLength", async () => {
    const steps = ["김민ㅈ", "김민주", "김민준"];
    await renderField(TextField, "김민", 3);

    expect(composeText(steps)).toEqual(steps);
  });

  it("rejects a syllable past maxLength", async () => {
    await renderField(TextField, "김민준", 3);

    expect(composeText(["김민준ㅇ"])).toEqual(["김민준"]);
  });
});
