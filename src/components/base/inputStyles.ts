import { createStyles } from '@/styles';

export const useInputStyles = createStyles(({ colors, fontFamilies, radii, sizes, spacing }) => ({
  frame: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.md,
    backgroundColor: colors.card,
  },
  // A shadow thickens the border without moving the text.
  focusedFrame: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalidFrame: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontFamily: fontFamilies.regular,
    fontSize: 17,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: { minHeight: sizes.control * 2, textAlignVertical: 'top' },
  value: { flex: 1, paddingVertical: spacing.sm },
}));
