import type { ReactNode } from "react";
import type { Schemas } from "../../api/types";
import { useEditedListing } from "../../hooks/useListing";
import { QueryFallback } from "../layout/QueryFallback";
import { ScrollContent } from "../layout/ScrollContent";
import { StackScreen } from "../layout/StackScreen";
import { ListCardShape } from "../skeletons/SkeletonShapes";

interface ListingLoaderProps {
  title: string;
  skeleton?: ReactNode;
  /** Renders the whole screen, since an editor's header and footer depend on the listing. */
  children: (listing: Schemas["Listing"]) => ReactNode;
}

export function ListingLoader({
  title,
  skeleton = <ListCardShape />,
  children,
}: ListingLoaderProps) {
  const { query, listing } = useEditedListing();
  if (listing) return children(listing);

  return (
    <StackScreen title={title}>
      <ScrollContent>
        <QueryFallback query={query} skeleton={skeleton} />
      </ScrollContent>
    </StackScreen>
  );
}
