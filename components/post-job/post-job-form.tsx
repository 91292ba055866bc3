import type { DispatchJob, Job } from '@earlybell/domain/contract/shapes';
import { useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { TimesAndNotes } from '@/components/dispatch-job/times-and-notes';
import { useAvailabilityCheck } from '@/components/dispatch-job/use-availability-check';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FailureBanner } from '@/components/ui/failure-banner';
import { useHasSidebar } from '@/components/ui/layout-context';
import { useJobAction } from '@/hooks/api/job-actions';
import { useNow } from '@/hooks/device/use-now';
import { useActionForm } from '@/hooks/use-action-form';
import { newId } from '@/utils/new-id';
import { AssigneeField } from './assignee-field';
import { ClassFields } from './class-fields';
import { DatesField } from './dates-field';
import { jobForm, startingValues } from './job-form';
import { PostAgain } from './post-again';
import { ReachBanner } from './reach-banner';
import { SchoolField } from './school-field';

type PostJobFormProps = {
  /** The id of a job to post again. */
  like?: string;
  onPosted: (job: DispatchJob) => void;
};

export function PostJobForm({ like, onPosted }: PostJobFormProps): ReactElement {
  // One id for each job typed, so that Publish after a lost reply posts nothing new.
  const [id, setId] = useState(newId);
  const [assigning, setAssigning] = useState(false);
  const now = useNow();
  const atDesk = useHasSidebar();
  const post = useJobAction('post');
  const availability = useAvailabilityCheck();

  const form = useActionForm({
    schema: jobForm,
    defaultValues: startingValues(now),
    action: async ({ school, dates, assignee, ...fields }) => {
      if (assignee && !(await availability.mayAssign(assignee, dates))) return;
      const [date = '', ...moreDates] = dates;
      const body = {
        ...fields,
        id,
        schoolId: school.id,
        date,
        moreDates,
        assignTo: assignee?.employeeId,
      };
      onPosted(await post.mutateAsync({ body }));
    },
  });

  const { errors, isDirty } = form.formState;

  function copy(job: Job): void {
    setId(newId());
    setAssigning(false);
    form.reset(startingValues(now, job));
  }

  return (
    <FormProvider {...form}>
      {like ? <PostAgain key={like} jobId={like} halfTyped={isDirty} onCopy={copy} /> : null}
      <Card className="gap-3">
        <SchoolField autoFocus={atDesk} />
        <ClassFields />
        <DatesField />
        <TimesAndNotes onSubmit={form.submit} />
        <AssigneeField assigning={assigning} onChange={setAssigning} />
      </Card>
      {!assigning && <ReachBanner />}
      {Object.keys(errors).length > 0 && (
        <Banner tone="danger" message="Check the fields marked above, then publish." />
      )}
      <FailureBanner error={form.failure} onRetry={form.submit} />
      <Button label="Publish" busy={form.busy} onPress={form.submit} />
      {availability.dialog}
    </FormProvider>
  );
}
