"""Runs the scenarios and the faults concurrently, until both are complete."""

from concurrent.futures import ThreadPoolExecutor
from itertools import count
from random import Random
from threading import Event

from dev.processes import wait_until
from tests.faults.injection import FaultInjector
from tests.faults.journal import JournalingClient
from tests.faults.scenarios import OUTSIDE_EDIT, SCENARIO_COUNTS
from tests.faults.team import Team

CLIENT_COUNT = 8
# Every fault is injected once for each this many proposals.
PROPOSALS_PER_ROUND = 125


class Workload:
    def __init__(self, graph, agency, deployment, postgresql, redis, journal, proposal_count, seed):
        self._journal = journal
        self._processes = [*deployment.processes, postgresql, redis]
        self._proposal_count = proposal_count
        self._seed = seed
        self._is_complete = Event()
        self._is_cancelled = Event()
        client = JournalingClient(deployment.web_urls, self._journal, self._is_cancelled.is_set)
        self._team = Team(agency, graph, client)
        injector = FaultInjector(graph, self._team, self._journal, self._is_cancelled.is_set)
        self._fault_groups = injector.build_fault_groups(deployment, postgresql, redis)
        self._scenario_indexes = count()
        self._scenarios = [scenario for scenario, repeat_count in SCENARIO_COUNTS.items() for _ in range(repeat_count)]
        Random(seed).shuffle(self._scenarios)

    @property
    def expected_fault_names(self):
        return [OUTSIDE_EDIT, *(name for group in self._fault_groups for name in group)]

    def run_until_complete(self, timeout_seconds):
        """The clients continue past proposal_count while a fault still waits for a request."""
        with ThreadPoolExecutor(CLIENT_COUNT + len(self._fault_groups)) as executor:
            clients = [executor.submit(self._run_scenarios) for _ in range(CLIENT_COUNT)]
            injectors = [executor.submit(self._inject_faults, group) for group in self._fault_groups]
            try:
                wait_until(lambda: self._check_completion(clients, injectors), "the workload", timeout_seconds)
            except TimeoutError as error:
                error.add_note(f"The workload had created {len(self._team.created_ids)} proposals")
                raise
            finally:
                self._is_cancelled.set()

    def _check_completion(self, clients, injectors):
        """Raise the error of a failed thread or process. Otherwise return whether every thread has ended."""
        for process in self._processes:
            process.require_running()
        for future in (*clients, *injectors):
            if future.done():
                future.result()
        if len(self._team.created_ids) >= self._proposal_count and all(future.done() for future in injectors):
            self._is_complete.set()
        return all(future.done() for future in clients)

    def _run_scenarios(self):
        while not (self._is_complete.is_set() or self._is_cancelled.is_set()):
            index = next(self._scenario_indexes)
            run_scenario = self._scenarios[index % len(self._scenarios)]
            run_scenario(self._team, self._journal, Random(f"{self._seed}:{index}"))

    def _inject_faults(self, faults_by_name):
        """Spread the faults evenly over the proposals, in a seeded order."""
        random = Random(f"{self._seed}:{min(faults_by_name)}")
        round_count = max(1, self._proposal_count // PROPOSALS_PER_ROUND)
        names = [name for _ in range(round_count) for name in random.sample(list(faults_by_name), len(faults_by_name))]
        for index, name in enumerate(names):
            while len(self._team.created_ids) < self._proposal_count * (index + 0.5) / (len(names) + 1):
                if self._is_cancelled.wait(0.05):
                    return
            faults_by_name[name](random)
            self._journal.fault_names.append(name)
