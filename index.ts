// First, because the system unregisters a background task that is not defined when a fix arrives.
import '@/services/position/FixDeliveryService';
import { registerRootComponent } from 'expo';
import { App } from './App';

registerRootComponent(App);
