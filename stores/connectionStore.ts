import { create } from 'zustand';
import type { Connection } from '@/platform/network';

export const useConnectionStore = create<Connection>(() => ({ isOnline: true, isMetered: true }));
