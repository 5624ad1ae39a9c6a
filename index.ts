import 'expo-router/entry';
import { preloadDashboard } from '@/components/dashboard/preloadDashboard';

// SQLite starts on its own thread while the router is still loading.
preloadDashboard();
