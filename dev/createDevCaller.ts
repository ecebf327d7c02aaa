import { type Functions, httpsCallable } from "firebase/functions";

import type {
  DevCallableInput,
  DevCallableName,
  DevCallableResponses,
} from "./functions/contracts";

export type CallDevFunction = <Name extends DevCallableName>(
  name: Name,
  input: DevCallableInput<Name>
) => Promise<DevCallableResponses[Name]>;

export function createDevCaller(functions: Functions): CallDevFunction {
  return async (name, input) => {
    const { data } = await httpsCallable<
      typeof input,
      DevCallableResponses[typeof name]
    >(
      functions,
      name
    )(input);
    return data;
  };
}
