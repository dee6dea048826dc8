"""Paging, rate limits, retries and text handling, which every area uses."""
