import { useMutation, type UseMutationOptions, type UseMutationResult } from '@tanstack/react-query'
import { useRef } from 'react'

type SingleMutation<Result> = UseMutationResult<Result, Error, void> & { runMutation: () => void }

/** A mutation whose `runMutation` ignores calls while one is running. A second tap can precede the next render. */
export const useSingleMutation = <Result>(options: UseMutationOptions<Result>): SingleMutation<Result> => {
  const mutation = useMutation(options)
  const isRunningRef = useRef(false)

  const runMutation = (): void => {
    if (!isRunningRef.current) {
      isRunningRef.current = true
      mutation.mutate(undefined, {
        onSettled: () => {
          isRunningRef.current = false
        },
      })
    }
  }

  return { ...mutation, runMutation }
}
