import { describe, expect, it } from "vitest";
import { parseLabelMinutes } from "./labelMinutes.ts";

describe("parseLabelMinutes", () => {
  it.each([
    ["독해(일100분*주3회*4.2주)", 1260],
    ["독해2(4주)(주2회, 회당90분)", 720],
    ["소묘(120분*2일*4주)", 960],
    ["소묘/100분2회4주", 800],
    ["연산(월8회,회60분+월2회,회90분)", 660],
    ["소묘 (1100분)", 1100],
    ["회화(1일 50분, 주5회, 월 1,000분)", 1000],
    ["연산(월20시간)", 1200],
  ])("reads %s as %i minutes", (label, monthlyMinutes) => {
    expect(parseLabelMinutes(label)).toEqual({ monthlyMinutes, isEstimated: false });
  });

  it.each([
    ["독해(주2회,회100분)", 840],
    ["독해(주2, 회100분)", 840],
    ["독해 주1회 1시간 30분", 378],
  ])("estimates %s from 4.2 weeks", (label, monthlyMinutes) => {
    expect(parseLabelMinutes(label)).toEqual({ monthlyMinutes, isEstimated: true });
  });

  it.each(["체르니100", "독해(주3회)", "독해(60분)", "독해(일60분*주4회*15주)"])(
    "finds no monthly time in %s",
    (label) => {
      expect(parseLabelMinutes(label)).toBeNull();
    },
  );
});
