import { z } from 'zod';
import { logError } from '@/lib/error-log';
import { openFormStorage, type FormStorage } from '@/lib/form-storage';
import { parseJson } from '@/lib/json';
import { currentScope } from '@/stores/scope';

const routeSchema = z.object({ key: z.string(), name: z.string(), params: z.custom<object>().optional() });
const partSchema = z.object({ value: z.unknown().optional(), isUnsaved: z.boolean() });
const formSchema = z.object({ scope: z.string(), route: routeSchema, parts: z.record(z.string(), partSchema) });

export type FormRoute = z.output<typeof routeSchema>;
/** One thing that a form holds, such as its fields or its photos. A form is stored while any part `isUnsaved`. */
export type FormPart = z.output<typeof partSchema>;
type OpenForm = z.output<typeof formSchema>;

const forms = new Map<string, OpenForm>();
let interruptedParts = new Set<FormPart>();
let storage: FormStorage | undefined;
let storedText = '';

/** JSON would turn an untouched field of a list into `null`, which no form takes. */
function blankInLists(this: unknown, _key: string, value: unknown): unknown {
  return value === undefined && Array.isArray(this) ? '' : value;
}

function store(): void {
  const unsaved = [...forms.values()].filter(({ parts }) => Object.values(parts).some((part) => part.isUnsaved));
  try {
    const text = JSON.stringify(unsaved, blankInLists);
    if (text !== storedText) storage?.write(text);
    storedText = text;
  } catch (error) {
    // A full disk is reported by the save that then fails, not at each key.
    logError('keep a form', error);
  }
}

export function keepFormPart({ key, name, params }: FormRoute, partName: string, part: FormPart): void {
  const { scope, parts } = forms.get(key) ?? { scope: currentScope().scope, parts: {} };
  forms.set(key, { scope, route: { key, name, params }, parts: { ...parts, [partName]: part } });
  store();
}

export function dropFormPart(routeKey: string, partName: string): void {
  delete forms.get(routeKey)?.parts[partName];
  store();
}

/** What a part held when the app last ended, until its reopened form has kept it anew. */
export function interruptedPart(routeKey: string, partName: string): unknown {
  const part = forms.get(routeKey)?.parts[partName];
  return part && interruptedParts.has(part) ? part.value : undefined;
}

/** For a reopened screen that was left before it drew its form, as when its row is gone. */
export function dropFormsExcept(routeKeys: readonly string[]): void {
  for (const key of forms.keys()) if (!routeKeys.includes(key)) forms.delete(key);
  store();
}

export const isInUnsavedForm = (id: string): boolean => storedText.includes(id);

/** Takes up the forms that were unsaved when the app last ended, and says which screens held them. */
export function startKeepingForms(): { interrupted: FormRoute[]; stop: () => void } {
  storage = openFormStorage();
  storedText = storage.read() ?? '[]';
  const stored = parseJson(z.array(formSchema), storedText) ?? [];
  const interrupted = stored.filter(({ scope }) => scope === currentScope().scope);
  for (const form of interrupted) forms.set(form.route.key, form);
  interruptedParts = new Set(interrupted.flatMap(({ parts }) => Object.values(parts)));
  return {
    interrupted: interrupted.map(({ route }) => route),
    stop() {
      // A crash stops the services, and the form that caused it must not come back at each launch.
      dropFormsExcept([]);
      storage = undefined;
    },
  };
}
