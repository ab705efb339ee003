import { expect, type Page } from "@playwright/test";
import type { DeviceSimulation } from "../../dev/deviceSimulation";
import { SESSION_STORAGE_KEY, SIMULATION_STORAGE_KEY } from "../../dev/storageKeys";
import { endpoints } from "../../src/api/endpoints";
import type { OperationId } from "../../src/api/types";
import type { RootStackParamList, TabParamList } from "../../src/types/navigation";
import { separateClicks } from "./doubleTap";
import { API_PORT } from "./ports";
import type { TestUser } from "./ServerDriver";

interface LaunchOptions {
  user?: TestUser;
  simulation?: Partial<DeviceSimulation>;
}

/** One phone: the dev entry in a browser page. */
export class AppDriver {
  constructor(readonly page: Page) {}

  async launch({ user, simulation }: LaunchOptions = {}): Promise<void> {
    const storedItems = {
      [SIMULATION_STORAGE_KEY]: { isPanelHidden: true, ...simulation },
      [SESSION_STORAGE_KEY]: user ? { token: user.token, userId: user.id, role: user.role } : null,
    };
    await separateClicks(this.page);
    // A static file of the same origin gives access to sessionStorage before the app starts.
    await this.page.goto("/metadata.json");
    await this.page.evaluate((items) => {
      for (const [key, value] of Object.entries(items))
        sessionStorage.setItem(key, JSON.stringify(value));
    }, storedItems);
    await this.restart();
  }

  /** Starts the app again with the stored data and the current simulation. */
  async restart(): Promise<void> {
    await this.page.goto(`/?apiPort=${API_PORT}`);
    await expect(this.page.getByRole("tablist", { includeHidden: true }).last()).toBeAttached();
  }

  async openScreen<Name extends keyof RootStackParamList>(
    name: Name,
    params?: RootStackParamList[Name],
  ) {
    const payload: { name: string; params?: object } = { name, params };
    await this.page.evaluate(
      (route) =>
        window.preview.navigation.dispatch({ type: "NAVIGATE", payload: { ...route, pop: true } }),
      payload,
    );
  }

  openTab(screen: keyof TabParamList): Promise<void> {
    return this.openScreen("Tabs", { screen });
  }

  async simulateDevice(changes: Partial<DeviceSimulation>): Promise<void> {
    await this.page.evaluate((state) => window.preview.simulation.setState(state), changes);
  }

  getSystemCalls(): Promise<DeviceSimulation["systemCalls"]> {
    return this.page.evaluate(() => window.preview.simulation.getState().systemCalls);
  }

  pressButton(name: string): Promise<void> {
    return this.page.getByRole("button", { name, exact: true }).click();
  }

  /** Makes an operation fail without a response, or never answer. */
  async interruptOperation(operationId: OperationId, mode: "fail" | "hang"): Promise<void> {
    const { method, path } = endpoints[operationId];
    const pathPattern = new RegExp(`^${path.replace(/\{\w+\}/g, "[^/]+")}$`);
    await this.page.route(
      (url) => pathPattern.test(url.pathname),
      async (route, request) => {
        if (request.method() !== method.toUpperCase()) await route.fallback();
        else if (mode === "fail") await route.abort();
      },
    );
  }
}
