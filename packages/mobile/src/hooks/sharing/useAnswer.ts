import { useEffect, useState } from 'react';
import { RequestFailure } from '@/api/request-failure';
import { messageOf } from '@/lib/failure';

export interface Asked<Answer> {
  /** Neither this nor `failure` is there while the server is being asked. */
  answer?: Answer;
  failure?: { message: string; code: string };
  retry: () => void;
}

/** Asks the server on mounting, and again when `ask` changes. For the few things that cannot be done offline. */
export function useAnswer<Answer>(ask: () => Promise<Answer>): Asked<Answer> {
  const [state, setState] = useState<Omit<Asked<Answer>, 'retry'>>({});
  const [attempt, setAttempt] = useState(0);
  useEffect(() => {
    let isWanted = true;
    setState({});
    ask().then(
      (answer) => isWanted && setState({ answer }),
      (failure) => {
        const code = failure instanceof RequestFailure ? failure.code : 'unexpected';
        if (isWanted) setState({ failure: { message: messageOf(failure), code } });
      },
    );
    return () => {
      isWanted = false;
    };
  }, [ask, attempt]);
  return { ...state, retry: () => setAttempt(attempt + 1) };
}
