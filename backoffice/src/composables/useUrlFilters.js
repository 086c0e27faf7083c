import { computed, reactive } from 'vue';
import { useRoute, useRouter } from 'vue-router';

export const PAGE_SIZES = [25, 50, 100, 200];
const DEFAULT_PAGE_SIZE = 50;

/**
 * Keeps string filters and the paging in the query string, where an empty value is left out.
 * `filters` and `paging` work with v-model. A changed filter returns to the first page.
 */
export function useUrlFilters(filterNames) {
  const route = useRoute();
  const router = useRouter();

  const readParameter = (name) => [route.query[name]].flat()[0] || undefined;

  function setFilters(changes) {
    const entries = Object.entries({ ...route.query, page: undefined, ...changes });
    return router.replace({ query: Object.fromEntries(entries.filter(([, value]) => value)) });
  }

  const bindParameter = (name, parseValue = (value) => value) =>
    computed({
      get: () => parseValue(readParameter(name)),
      set: (value) => setFilters({ [name]: value }),
    });

  const filters = reactive(
    Object.fromEntries(filterNames.map((name) => [name, bindParameter(name)])),
  );
  const paging = reactive({
    page: bindParameter('page', (value) => Math.max(1, Number.parseInt(value, 10) || 1)),
    pageSize: bindParameter(
      'pageSize',
      (value) => PAGE_SIZES.find((size) => size === Number(value)) ?? DEFAULT_PAGE_SIZE,
    ),
  });

  return {
    filters,
    paging,
    setFilters,
    pageParams: computed(() => ({
      limit: paging.pageSize,
      offset: (paging.page - 1) * paging.pageSize,
    })),
    isFiltered: computed(() => filterNames.some((name) => filters[name])),
    clearFilters: () => setFilters(Object.fromEntries(filterNames.map((name) => [name, null]))),
  };
}
