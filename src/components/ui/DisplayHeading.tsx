import displayFontCharacters from "../../../assets/fonts/Jua-characters.json";
import { Text, type TextProps } from "./Text";

/** The display font, or the bold body font when the display font lacks a character of `text`. */
export function getHeadingWeight(text: string): TextProps["weight"] {
  const isSupported = Array.from(text).every((character) =>
    displayFontCharacters.includes(character),
  );
  return isSupported ? "display" : "bold";
}

export function DisplayHeading({ children, ...props }: TextProps & { children: string }) {
  return (
    <Text role="heading" variant="display" weight={getHeadingWeight(children)} {...props}>
      {children}
    </Text>
  );
}
