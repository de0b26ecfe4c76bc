"""Injects faults into the production entry points under traffic, and checks the outcome."""
