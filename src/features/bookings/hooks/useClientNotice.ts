import {useState} from 'react';

import {
  generatedApi,
  useGetBookingNoticeQuery,
  useSendBookingNoticeMutation,
} from '@core/api/generatedApi';
import {useRealtimeEvent} from '@core/realtime';
import {useAppDispatch, useLiveQueryOptions} from '@shared/hooks';

export function useClientNotice(bookingId: string) {
  const dispatch = useAppDispatch();
  const [mountTime] = useState(Date.now);
  const [wasSent, setWasSent] = useState(false);
  const {
    data,
    fulfilledTimeStamp = 0,
    error: loadError,
    refetch,
  } = useGetBookingNoticeQuery({bookingId}, useLiveQueryOptions());
  const [sendBookingNotice, sendRequest] = useSendBookingNoticeMutation();
  // A preview that was cached earlier can describe a previous time of the booking.
  const notice = fulfilledTimeStamp >= mountTime ? data : undefined;

  useRealtimeEvent('message.state', ({conversationId, deliveryState}) => {
    if (
      conversationId === notice?.conversationId &&
      deliveryState === 'failed'
    ) {
      refetch();
    }
  });

  const sendNotice = async () => {
    const {data: sentNotice} = await sendBookingNotice({bookingId});
    if (sentNotice) {
      dispatch(
        generatedApi.util.upsertQueryEntries([
          {
            endpointName: 'getBookingNotice',
            arg: {bookingId},
            value: sentNotice,
          },
        ]),
      );
      setWasSent(true);
    } else {
      // The reply window can have closed since the preview.
      refetch();
    }
  };

  return {
    notice,
    loadError,
    sendError: sendRequest.error,
    isSending: sendRequest.isLoading,
    // The server offers a notice again once its message has failed.
    hasDeliveryFailed: wasSent && notice?.sentAt === null,
    refetch,
    sendNotice,
  };
}
