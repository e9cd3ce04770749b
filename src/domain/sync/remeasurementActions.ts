type RemeasurementAction =
  'retry' | 'correctDate' | 'correctAllDates' | 'dropPhoto' | 'delete' | 'deleteAll';

const PHOTO_ERROR_CODES = ['photo_missing', 'invalid_photo', 'payload_too_large'];

/**
 * The actions for a queued remeasurement, the likeliest first. A wrong clock or a withdrawal refuses
 * a whole day's work, so with `isSharedRefusal` one action covers all of it.
 */
export function listRemeasurementActions(
  errorCode: string | null,
  isSharedRefusal: boolean,
): RemeasurementAction[] {
  if (errorCode === null) return ['correctDate', 'delete'];
  if (errorCode === 'taken_at_in_future') {
    return [isSharedRefusal ? 'correctAllDates' : 'correctDate', 'delete'];
  }
  if (errorCode === 'registration_withdrawn') {
    return isSharedRefusal ? ['delete', 'deleteAll'] : ['delete'];
  }
  return [PHOTO_ERROR_CODES.includes(errorCode) ? 'dropPhoto' : 'retry', 'delete'];
}
