import { callApi, type RequestOptions } from "./client";

export function getHousehold(options: RequestOptions) {
  return callApi("getHousehold", {}, options);
}

export function getFamilySchedule(options: RequestOptions) {
  return callApi("getFamilySchedule", {}, options);
}

export function getFamilyTuition(options: RequestOptions) {
  return callApi("getFamilyTuition", {}, options);
}

export function listRefundEstimates(options: RequestOptions) {
  return callApi("listRefundEstimates", {}, options);
}
