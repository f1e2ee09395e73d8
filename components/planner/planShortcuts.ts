import type { RouteEditor } from '@/hooks/useRouteEditor';
import type { Shortcut } from '@/hooks/useShortcuts';

export function planShortcuts(editor: RouteEditor, save: () => void): Shortcut[] {
  const withCommand = true;
  return [
    { label: 'Follow trails', strokes: [{ key: 't' }], run: () => editor.chooseMode('trail') },
    { label: 'Freehand', strokes: [{ key: 'f' }], run: () => editor.chooseMode('freehand') },
    { label: 'Draw a stroke', strokes: [{ key: 'd' }], run: editor.toggleStroking },
    { label: 'Reverse the route', strokes: [{ key: 'r' }], run: editor.reverse },
    { label: 'Return to the start', strokes: [{ key: 'b' }], run: editor.returnToStart },
    {
      label: 'Delete the selected or last point',
      strokes: [{ key: 'delete' }, { key: 'backspace' }],
      run: editor.remove,
    },
    { label: 'Undo', strokes: [{ key: 'z', withCommand }], run: editor.undo },
    {
      label: 'Redo',
      strokes: [
        { key: 'z', withCommand, withShift: true },
        { key: 'y', withCommand },
      ],
      run: editor.redo,
    },
    { label: 'Save', strokes: [{ key: 's', withCommand }], run: save },
  ];
}
