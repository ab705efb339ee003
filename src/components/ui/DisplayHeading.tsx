import displayFontCharacters from "../../../assets/fonts/Jua-characters.json";
import { Text, type TextProps } from "./Text";

/** A heading in the display font, or in the body font when the display font lacks a character. */
export function DisplayHeading({ children, ...props }: TextProps & { children: string }) {
  const isSupported = Array.from(children).every((character) =>
    displayFontCharacters.includes(character),
  );
  return (
    <Text role="heading" variant="display" weight={isSupported ? "display" : "bold"} {...props}>
      {children}
    </Text>
  );
}
