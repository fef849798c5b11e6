"""The development server: `python -m dev <command> [--profile e2e]`."""

import argparse
import sys

from dev import commands
from dev.backends import BackendUnreachableError, check_backends
from dev.profiles import Environment, ProfileName, load_profile

COMMANDS = {
    "prepare": commands.prepare_database,
    "api": commands.run_api,
    "worker": commands.run_worker,
    "smtp": commands.run_smtp_sink,
}


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev")
    parser.add_argument("command", choices=COMMANDS)
    parser.add_argument(
        "--profile", type=ProfileName, choices=list(ProfileName), default=ProfileName.DEVELOPMENT
    )
    parser.add_argument(
        "--reset",
        action="store_true",
        help="with prepare: first empty the profile's database, Redis database and storage",
    )
    arguments = parser.parse_args()
    if arguments.reset and arguments.command != "prepare":
        parser.error("--reset requires the prepare command")
    return arguments


def main() -> None:
    arguments = parse_arguments()
    environment = Environment()
    try:
        check_backends(environment)
    except BackendUnreachableError as error:
        sys.exit(str(error))
    profile = load_profile(arguments.profile, environment)
    if arguments.reset:
        commands.delete_data(profile)
    COMMANDS[arguments.command](profile)


if __name__ == "__main__":
    main()
