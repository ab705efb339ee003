import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Column } from "../../../components/ui/Flex";
import { useColors } from "../../../hooks/useColors";
import { useSearchSessionStore } from "../../../state/search";
import type { SearchCriteria } from "../../../utils/directory/searchCriteria";
import { Suggestions } from "./Suggestions";

interface SuggestionLayerProps {
  criteria: SearchCriteria;
  children: ReactNode;
}

/** Covers `children` while the user types. They stay mounted, so a keystroke renders none of them. */
export function SuggestionLayer({ criteria, children }: SuggestionLayerProps) {
  const { background } = useColors();
  const text = useSearchSessionStore((state) => state.draftText?.trim() ?? "");
  const isTyping = text !== "";
  return (
    <Column fill>
      <Column fill aria-hidden={isTyping}>
        {children}
      </Column>
      {isTyping && (
        <View style={[StyleSheet.absoluteFill, { backgroundColor: background }]}>
          <Suggestions text={text} criteria={criteria} />
        </View>
      )}
    </Column>
  );
}
