export { getThreadKey, setThreadQuestion } from './threadCache';
export { useThread } from './useThread';
