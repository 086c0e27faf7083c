import { createRouter, createWebHistory } from 'vue-router';

import AgentsView from '../views/AgentsView.vue';
import ImportView from '../views/ImportView.vue';
import MapView from '../views/MapView.vue';
import ReviewView from '../views/ReviewView.vue';
import RunSheetPrintView from '../views/RunSheetPrintView.vue';
import RunSheetView from '../views/RunSheetView.vue';
import RunSheetsView from '../views/RunSheetsView.vue';
import ShipmentsView from '../views/ShipmentsView.vue';
import TodayView from '../views/TodayView.vue';

/** `section` is the sidebar entry that a page below the top level highlights. */
const createRoute = (path, title, component, section = path) => ({
  path,
  component,
  props: true,
  meta: { title, section },
});

export const router = createRouter({
  history: createWebHistory(import.meta.env.BASE_URL),
  routes: [
    createRoute('/', 'Today', TodayView),
    createRoute('/map', 'Map', MapView),
    createRoute('/shipments', 'Shipments', ShipmentsView),
    createRoute('/import', 'Import', ImportView),
    createRoute('/review', 'Review', ReviewView),
    createRoute('/run-sheets', 'Run sheets', RunSheetsView),
    createRoute('/run-sheets/:runSheetId', 'Run sheet', RunSheetView, '/run-sheets'),
    createRoute(
      '/run-sheets/:runSheetId/print',
      'Print run sheet',
      RunSheetPrintView,
      '/run-sheets',
    ),
    createRoute('/agents', 'Agents', AgentsView),
    { path: '/:unknownPath(.*)*', redirect: { path: '/', params: {} } },
  ],
  scrollBehavior: (to, from) => to.path !== from.path && { top: 0 },
});
