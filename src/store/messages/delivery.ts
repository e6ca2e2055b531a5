import uuid from 'react-native-uuid';
import type { AppThunk } from '../store';
import { deliveryChanged, messageWritten, type Message } from './messagesSlice';

export const deliverMessage =
  (
    uid: string,
    { id, body }: Pick<Message, 'id' | 'body'>,
  ): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { services }) => {
    dispatch(deliveryChanged({ uid, id, state: 'sending' }));
    const state = await services.support.send(uid, { id, body }).then(
      () => 'sent' as const,
      () => 'failed' as const,
    );
    dispatch(deliveryChanged({ uid, id, state }));
  };

export const sendMessage =
  (uid: string, body: string): AppThunk<Promise<void>> =>
  dispatch => {
    const message = { id: uuid.v4(), body };
    dispatch(messageWritten({ uid, ...message, sentAt: Date.now() }));
    return dispatch(deliverMessage(uid, message));
  };

/** One at a time, so that they arrive in the order written. */
export const deliverUnsent =
  (uid: string): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    for (const message of getState().messages[uid]?.messages ?? []) {
      if (message.state !== 'sent') {
        await dispatch(deliverMessage(uid, message));
      }
    }
  };
