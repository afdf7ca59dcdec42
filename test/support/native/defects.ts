import { screen } from '@testing-library/react-native';

function listNodeDefects(node, ancestors) {
  if (typeof node === 'string') {
    const isInText = ancestors.at(-1).type === 'Text';
    return isInText ? [] : [`The string "${node}" is outside Text`];
  }
  // VoiceOver treats an accessible view as one element, and cannot reach a control inside it.
  const isControl = node.type === 'TextInput' || node.props.onClick;
  const isUnreachable = isControl && ancestors.some(ancestor => ancestor.props.accessible);
  return [
    ...(isUnreachable ? [`"${node.props.accessibilityLabel}" is inside an accessible view`] : []),
    ...(node.children ?? []).flatMap(child => listNodeDefects(child, [...ancestors, node])),
  ];
}

/** Describes the parts of the rendered tree that work in a browser but not on a phone. */
export const listNativeDefects = () =>
  [screen.toJSON()].flat().flatMap(node => listNodeDefects(node, []));
