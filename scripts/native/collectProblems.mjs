import { openProject } from './project.mjs';

/** Returns the problems that the generator `check` yields. An exception, such as a parse error, is one more. */
export async function collectProblems(check, rootDirectory) {
  const problems = [];
  try {
    for await (const problem of check(openProject(rootDirectory))) {
      problems.push(problem);
    }
  } catch (error) {
    problems.push(error.message);
  }
  return problems;
}
