import { useQuery } from '@tanstack/react-query';

import { useAgent, useDevice } from './useServices';

/** Runs `readData(agent)`, and again after every local write and download. */
export function useAgentQuery(key, readData) {
  const agent = useAgent();
  return useQuery({ queryKey: [agent.user.id, ...key], queryFn: () => readData(agent) });
}

export function useWorkday() {
  return useAgentQuery(['workday'], ({ queries }) => queries.getWorkday());
}

export function useTasks(taskIds) {
  return useAgentQuery(['tasks', taskIds], ({ queries }) => queries.getTasks(taskIds));
}

export function useAttemptHistory(taskId) {
  return useAgentQuery(['attempts', taskId], ({ queries }) => queries.getAttemptHistory(taskId));
}

export function useReasonCodes(taskType) {
  return useAgentQuery(['reasonCodes', taskType], ({ queries }) =>
    queries.getReasonCodes(taskType),
  );
}

export function useSyncQueue() {
  return useAgentQuery(['syncQueue'], ({ queries }) => queries.getSyncQueue());
}

export function useDaySummary() {
  return useAgentQuery(['daySummary'], ({ queries }) => queries.getDaySummary());
}

/** Returns the URI of a stored media file, or null until it is resolved. */
export function useMediaUri(path) {
  const { files } = useDevice();
  return useAgentQuery(['mediaUri', path], () => files.getUri(path)).data ?? null;
}
