import type { availabilityCalls, AvailabilityRecords } from '../../../types/availability';
import { ownedBy } from '../core/privacy';
import type { Subject } from '../core/subject';
import {
  acceptRequest,
  acceptSuggestion,
  declineRequest,
  declineSuggestion,
  suggestTime,
  withdrawRequest,
} from './answering';
import { requestClass, requestSpot } from './asking';
import { classOpenings, findTimes, myFreeTime } from './openings';
import { followAccountZone, keepSpotRequestsInStep, withdrawLapsedRequests, withdrawLeaversRequests } from './upkeep';

export const availability: Subject<AvailabilityRecords, typeof availabilityCalls> = {
  calls: {
    classOpenings,
    myFreeTime,
    findTimes,
    requestClass,
    requestSpot,
    withdrawRequest,
    acceptRequest,
    declineRequest,
    suggestTime,
    acceptSuggestion,
    declineSuggestion,
  },
  jobs: { withdrawLapsedRequests: { every: 'minute', run: withdrawLapsedRequests } },
  on: {
    playerLeft: withdrawLeaversRequests,
    sessionsChanged: keepSpotRequestsInStep,
    accountEdited: followAccountZone,
  },
  privacy: {
    collections: {
      workingHours: ownedBy('id'),
      availability: ownedBy('id'),
      unavailable: ownedBy('userId'),
      classRequests: ownedBy('coachId', 'playerId'),
    },
  },
};
