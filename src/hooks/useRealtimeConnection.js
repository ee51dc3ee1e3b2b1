import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { addResumeListener } from '@queries/client/deviceState';
import { useServices } from '@services/ServicesProvider';
import { selectAuth, sessionExpired } from '@store/authSlice';

/** Keeps the socket connected while the calling component is mounted. */
export function useRealtimeConnection() {
  const { realtime } = useServices();
  const { token } = useSelector(selectAuth);
  const dispatch = useDispatch();

  useEffect(() => {
    // After the background or a network loss, a dead socket can still look open.
    const removeResumeListener = addResumeListener(() =>
      realtime.connect(token),
    );
    const removeEventListener = realtime.onEvent(event => {
      if (event.type === 'unauthenticated') {
        dispatch(sessionExpired());
      }
    });
    realtime.connect(token);

    return () => {
      removeResumeListener();
      removeEventListener();
      realtime.disconnect();
    };
  }, [dispatch, realtime, token]);
}
