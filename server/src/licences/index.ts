import { licenceEndpoints } from '@sikka/contract/licences';
import { MINUTE } from '@sikka/contract/time';
import { requireTrader } from '../accounts/requireTrader';
import { onEvent } from '../core/events';
import type { Context, Feature } from '../feature';
import { route } from '../http/route';
import { createLicences } from './licences';
import { listPendingLicences } from './pendingLicences';

export function licencesFeature(context: Context): Feature {
  const { db, jobs } = context;
  const licences = createLicences(context);

  jobs.schedule({
    name: 'expire trade licences',
    intervalMs: MINUTE,
    runBatch: batch => batch.runSteps(licences.expireNextLicence),
  });

  return {
    routes: [
      route(licenceEndpoints.getOwn, ({ user }) => licences.presentOwn(user)),
      route(licenceEndpoints.submit, ({ user, body }) => {
        requireTrader(user);
        db.transaction(() => licences.submitDocument(user.id, body.mediaKey));
        return licences.presentOwn(user);
      }),
      route(licenceEndpoints.listPending, ({ query }) => listPendingLicences(context, query)),
      route(licenceEndpoints.approve, ({ user, params, body }) =>
        db.transaction(() => licences.approveLicence(params.id, user, body)),
      ),
      route(licenceEndpoints.reject, ({ user, params, body }) =>
        db.transaction(() => licences.rejectLicence(params.id, user, body.reason)),
      ),
    ],

    listeners: [
      onEvent('userChanged', ({ before, after }) => {
        if (after.sellerType !== 'trader') licences.deleteSubmission(after.id);
        else if (after.displayName !== before.displayName) {
          licences.endApproval(after.id, 'nameChanged');
        }
      }),
    ],
  };
}
