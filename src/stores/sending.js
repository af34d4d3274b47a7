import { v4 as uuid } from 'uuid';
import { titleOf } from '../utils/reportRecord';

export const isWaitingOnPhone = share =>
  share.status === 'queued' && !share.isOnServer;

/** Sends to lenders, links and the PDF preview. */
export const createSending = ({
  services,
  localStore,
  conditions,
  settings,
  notify,
  user,
  signal,
  reports,
  shares,
  sharesApi,
}) => {
  const { files, now } = services;
  const previews = `${user.id}/previews`;

  // What the user sees at this moment, which later edits must not change.
  const captureView = reportId => {
    const record = reports.get(reportId);
    const { units, currency } = settings.getState();
    return {
      ...record.edits,
      title: titleOf(record),
      analyzedAt: record.summary.analyzedAt,
      units,
      currency,
    };
  };

  const send = (reportId, { id: lenderId, name, company, email }) => {
    shares.put({
      id: uuid(),
      reportId,
      lenderId,
      lender: { name, company, email },
      view: captureView(reportId),
      status: 'queued',
      createdAt: now().toISOString(),
    });
    if (!conditions.getState().isOnline)
      notify('info', 'Will send when online', `To ${name}`);
  };

  // Once a request has left, only the server can say whether it is too late.
  const cancel = id =>
    shares.change(
      id,
      shares.get(id).wasPosted
        ? { isCancelling: true }
        : { status: 'cancelled' },
    );

  /** Hands a queued share to the server, or asks after it. Safe to repeat. */
  const push = async ({ id }) => {
    if (shares.get(id)?.status !== 'queued') return;
    shares.change(id, { wasPosted: true });
    await localStore.flush();
    const share = shares.get(id);
    if (!share || signal.aborted) return;

    const { status, errorMessage, sentAt } = await sharesApi[
      share.isCancelling ? 'cancel' : 'send'
    ](share).catch(error => {
      if (error.isTemporary) throw error;
      return { status: 'failed', errorMessage: error.message };
    });
    if (signal.aborted) return;
    shares.change(id, { status, errorMessage, sentAt, isOnServer: true });
    if (status === 'sent')
      notify('success', `Sent to ${share.lender.name}`, share.view.title);
    if (status === 'failed')
      notify('error', `Sending to ${share.lender.name} failed`, errorMessage);
  };

  const createLink = reportId =>
    sharesApi.createLink(reportId, captureView(reportId));
  const discardPreviews = () => files.remove(previews);

  const downloadPreview = async reportId => {
    const { url } = await createLink(reportId);
    const name = `${previews}/${uuid()}.pdf`;
    await files.download(url, {}, name);
    return { uri: files.uriOf(name), discard: () => files.remove(name) };
  };

  return { send, cancel, push, createLink, downloadPreview, discardPreviews };
};
