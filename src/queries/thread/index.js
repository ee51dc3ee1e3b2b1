export { setThreadQuestion } from './threadCache';
export { useThread } from './useThread';
