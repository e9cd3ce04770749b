import { buildAreaRegistration, buildPlantLocation } from '../../test/builders';
import { isActionLocked, listRegistrationActions } from './registrationActions';

type ActionContext = Parameters<typeof listRegistrationActions>[0];

function buildArea(overrides: Partial<ActionContext> = {}): ActionContext {
  const record = buildAreaRegistration({ plantLocations: [buildPlantLocation()] });
  return { ...record, isAwaitingReply: false, ...overrides };
}

const UPLOADED = { status: 'uploaded', platformId: 'RM-7K4Q2M', authorId: 'planter' } as const;

describe('listRegistrationActions', () => {
  it('offers only continuing and deleting for a draft', () => {
    expect(listRegistrationActions(buildArea({ status: 'draft' }), null)).toEqual([
      'continueDraft',
      'delete',
    ]);
  });

  it('offers editing the polygon of an unsent area', () => {
    expect(listRegistrationActions(buildArea(), null)).toContain('editPolygon');
  });

  it('offers no polygon editing for a single tree', () => {
    expect(listRegistrationActions(buildArea({ type: 'single' }), null)).not.toContain(
      'editPolygon',
    );
  });

  it('offers remeasuring, exporting and withdrawing to the author of an uploaded area', () => {
    expect(listRegistrationActions(buildArea(UPLOADED), 'planter')).toEqual([
      'remeasure',
      'export',
      'withdraw',
    ]);
  });

  it('offers no withdrawal to another member', () => {
    expect(listRegistrationActions(buildArea(UPLOADED), 'colleague')).not.toContain('withdraw');
  });

  it('offers no upload when keepLocal is set', () => {
    expect(listRegistrationActions(buildArea({ keepLocal: true }), null)).not.toContain('upload');
  });

  it('offers no remeasurement for an area without sample trees', () => {
    expect(listRegistrationActions(buildArea({ plantLocations: [] }), null)).not.toContain(
      'remeasure',
    );
  });

  it('offers fixing in place of uploading for a corrupt area', () => {
    expect(listRegistrationActions(buildArea({ status: 'corrupt' }), null)).toEqual([
      'fix',
      'editDetails',
      'editPolygon',
      'delete',
    ]);
  });
});

describe('isActionLocked', () => {
  const awaitingReply = buildArea({ status: 'error', isAwaitingReply: true });

  it.each(['editDetails', 'editPolygon', 'keepLocal', 'delete'] as const)(
    'locks %s while a reply is awaited',
    (action) => {
      expect(isActionLocked(action, awaitingReply)).toBe(true);
    },
  );

  it('allows another upload while a reply is awaited', () => {
    expect(isActionLocked('upload', awaitingReply)).toBe(false);
  });
});
