import { fireEventAsync, screen } from "@testing-library/react-native";
import { useState } from "react";
import { pressButton } from "../../../test/pressButton";
import { renderScreen } from "../../../test/renderScreen";
import { Button } from "../ui/Button";
import { DateField } from "./DateField";

function EndDateForm() {
  const [date, setDate] = useState("2027-01-28");
  return (
    <>
      <Button label="Postpone" onPress={() => setDate("2027-02-10")} />
      <DateField label="End" value={date} onChange={setDate} />
    </>
  );
}

it("opens on the month of a value that the form changed", async () => {
  await renderScreen(EndDateForm);
  await pressButton("Postpone");

  await fireEventAsync.press(screen.getByText("Feb 10, 2027"));

  expect(await screen.findByText("February 2027")).toBeOnTheScreen();
});
