/** Replaces everything above the list, so that Back never returns to a finished step. */
export const showAboveList = (navigation, id, names) =>
  navigation.reset({
    index: names.length,
    routes: [
      navigation.getState().routes[0],
      ...names.map(name => ({ name, params: { id } })),
    ],
  });

export const resumeDraft = (navigation, { id, draft }) => {
  if (draft.status !== 'draft')
    return navigation.navigate('Generating', { id });
  return showAboveList(
    navigation,
    id,
    draft.property ? ['Address', 'Photos'] : ['Address'],
  );
};

export const openReport = (navigation, record) =>
  record.summary
    ? navigation.navigate('Report', { id: record.id })
    : resumeDraft(navigation, record);
