import { Stack } from "../Stack";

export type InquiryParamList = {
  InquiryBoard: undefined;
  PricePosition: undefined;
};

export const inquiryScreens = <Stack.Group>{null}</Stack.Group>;
