import { QueryFallback, type QueryFallbackProps } from "./QueryFallback";
import { ScrollContent } from "./ScrollContent";
import { StackScreen } from "./StackScreen";

/** The QueryFallback of a screen whose header or footer depends on the query's data. */
export function ScreenFallback({ title, ...props }: QueryFallbackProps & { title?: string }) {
  return (
    <StackScreen title={title}>
      <ScrollContent>
        <QueryFallback {...props} />
      </ScrollContent>
    </StackScreen>
  );
}
