import { create } from 'zustand';
import { createPersistedStore } from './persisted';

export const SIMULATION_SPEEDS = [1, 10, 60] as const;

interface Simulation {
  /** While on, real fixes are ignored. */
  isOn: boolean;
  isWalking: boolean;
  isOffLine: boolean;
  /** Simulated seconds for each real one. */
  speed: (typeof SIMULATION_SPEEDS)[number];
}

export const useSimulationStore = create<Simulation>(() => ({
  isOn: false,
  isWalking: false,
  isOffLine: false,
  speed: 10,
}));

/** How far the clock of the fixes is ahead of the device's. Kept, so a restart cannot turn time back. */
export const useClockLeadStore = createPersistedStore('clockLead', {
  /** Added by the app to the date of each fix. */
  leadMs: 0,
  /** Already in the date of each fix, where the receiver goes by the satellites. */
  skewMs: 0,
});
