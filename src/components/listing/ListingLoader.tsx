import type { ReactNode } from "react";
import type { Schemas } from "../../api/types";
import { useEditedListing } from "../../hooks/api/useListing";
import { ScreenFallback } from "../layout/ScreenFallback";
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

  return <ScreenFallback title={title} query={query} skeleton={skeleton} />;
}
