// Each query takes its parameters as a value or a getter, and returns a reactive result.
import { keepPreviousData, useQuery } from '@tanstack/vue-query';
import { reactive, toValue } from 'vue';

import { sendRequest } from './client';
import { sendManifest } from './commands';
import { fetchMedia } from './files';

/** @import * as Api from '../../../src/api/schema' */
/** @template T @typedef {{data?: T, error: Error | null, refetch: () => void}} Query */
/** @template T @typedef {Query<{items: T[], totalCount: number}>} PageQuery */

/** The first key segment of the queries that a location ping changes. */
export const MONITORING_KEY = 'monitoring';

const MAX_PAGE_SIZE = 500;
/** For data that neither events nor polling refresh. */
const STATIC_OPTIONS = { staleTime: 'static', refetchInterval: false };
const LIST_OPTIONS = { placeholderData: keepPreviousData };

async function fetchAllPages({ params, ...config }) {
  const items = [];
  let page;
  do {
    const pageParams = { ...params, limit: MAX_PAGE_SIZE, offset: items.length };
    page = await sendRequest({ ...config, params: pageParams });
    items.push(...page.items);
  } while (page.items.length === MAX_PAGE_SIZE);
  return { items, totalCount: items.length };
}

/** Stays idle while `path` is empty. */
function useApiQuery(
  path,
  params,
  { scope = 'records', fetchData = sendRequest, ...options } = {},
) {
  return reactive(
    useQuery(() => ({
      queryKey: [scope, toValue(path), toValue(params)],
      queryFn: ({ queryKey, signal }) =>
        fetchData({ url: `/supervisor${queryKey[1]}`, params: queryKey[2], signal }),
      enabled: Boolean(toValue(path)),
      ...options,
    })),
  );
}

const getPath = (collection, getId, suffix = '') =>
  getId() && `/${collection}/${encodeURIComponent(getId())}${suffix}`;

/** @returns {Query<Api.HubSettings>} */
export const useHubSettings = () => useApiQuery('/settings', {}, STATIC_OPTIONS);

/** @returns {Query<Api.HubSummary>} */
export const useHubSummary = () => useApiQuery('/summary');

/** @returns {PageQuery<Api.AgentStatus>} */
export const useAgentStatuses = (params) =>
  useApiQuery('/agents', params, { ...LIST_OPTIONS, scope: MONITORING_KEY });

/** @returns {PageQuery<Api.AgentStatus>} */
export const useAllAgentStatuses = (params) =>
  useApiQuery('/agents', params, {
    ...LIST_OPTIONS,
    scope: MONITORING_KEY,
    fetchData: fetchAllPages,
  });

/** @returns {PageQuery<Api.SheetTask>} */
export const useAgentStops = (getAgentId, params) =>
  useApiQuery(() => getPath('agents', getAgentId, '/stops'), params, { fetchData: fetchAllPages });

/** @returns {PageQuery<Api.AgentPing>} */
export const useAgentPings = (getAgentId, params) =>
  useApiQuery(() => getPath('agents', getAgentId, '/pings'), params, {
    scope: MONITORING_KEY,
    fetchData: fetchAllPages,
  });

/** @returns {PageQuery<Api.HubUser>} */
export const useUsers = (params) => useApiQuery('/users', params, LIST_OPTIONS);

/** @returns {PageQuery<Api.HubUser>} */
export const useAgentOptions = (params) =>
  useApiQuery('/users', { ...params, role: 'agent' }, { fetchData: fetchAllPages });

/** @returns {PageQuery<Api.HubTask>} */
export const useTasks = (params) => useApiQuery('/tasks', params, LIST_OPTIONS);

/** @returns {Query<Api.TaskDetail>} */
export const useTask = (getTaskId) => useApiQuery(() => getPath('tasks', getTaskId));

/** @returns {PageQuery<Api.Review>} */
export const useReviews = (params) => useApiQuery('/reviews', params);

/** @returns {PageQuery<Api.HubRunSheet>} */
export const useRunSheets = (params) => useApiQuery('/runsheets', params, LIST_OPTIONS);

/** @returns {Query<Api.RunSheetDetail>} */
export const useRunSheet = (getSheetId) => useApiQuery(() => getPath('runsheets', getSheetId));

/** @returns {Query<Blob>} */
export function useMediaFile(getMedia) {
  return reactive(
    useQuery(() => ({
      ...STATIC_OPTIONS,
      queryKey: ['media', getMedia().id],
      queryFn: () => fetchMedia(getMedia().id),
      enabled: getMedia().isUploaded,
    })),
  );
}

/** A dry run of the import. @returns {Query<Api.ImportResponse>} */
export function useManifestCheck(file, getOptions) {
  return reactive(
    useQuery(() => ({
      ...STATIC_OPTIONS,
      ...LIST_OPTIONS,
      // The key does not identify the file's content, so the result must not outlive its page.
      gcTime: 0,
      queryKey: ['manifest', getOptions()],
      queryFn: ({ signal }) => sendManifest(file, { ...getOptions(), dryRun: true, signal }),
    })),
  );
}
