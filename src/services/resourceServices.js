// Creates the service of each API resource for one sign-in.
import { createAffiliatesService } from './affiliates.service';
import { createFilesService } from './files.service';
import { createFilingService } from './filing.service';
import { createMembersService } from './members.service';
import { createProfileService } from './profile.service';
import { createRatesService } from './rates.service';
import { createReviewService } from './review.service';
import { createSubmissionsService } from './submissions.service';
import { createUsersService } from './users.service';

export function createResourceServices(apiClient) {
  return {
    affiliatesService: createAffiliatesService(apiClient),
    filesService: createFilesService(apiClient),
    filingService: createFilingService(apiClient),
    membersService: createMembersService(apiClient),
    profileService: createProfileService(apiClient),
    ratesService: createRatesService(apiClient),
    reviewService: createReviewService(apiClient),
    submissionsService: createSubmissionsService(apiClient),
    usersService: createUsersService(apiClient),
  };
}
